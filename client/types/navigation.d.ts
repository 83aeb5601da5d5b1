import type { RouteParams } from "../src/routes/routeParams";

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
