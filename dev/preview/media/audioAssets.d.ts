declare module "*.m4a" {
  /** In a web bundle, Metro turns an asset into its URL. */
  const uri: string;
  export default uri;
}
