/// <reference types="nativewind/types" />

declare module "*.css";

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.mp4" {
  const assetId: number;
  export default assetId;
}

declare module "*.txt" {
  const assetId: number;
  export default assetId;
}
