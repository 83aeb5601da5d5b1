declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    PREVIEW_URL?: string;
    REACT_NATIVE_PACKAGER_HOSTNAME?: string;
    TEST_BASE_PORT?: string;
  }
}
