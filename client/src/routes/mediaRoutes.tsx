export type MediaRouteParams = {
  PhotoViewer: { mediaUrl: string; width: number; height: number };
};

export const mediaRoutes = <></>;
