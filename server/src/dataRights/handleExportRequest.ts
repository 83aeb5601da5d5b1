import { EXPORT_LIFETIME_DAYS } from "@quadmate/common/dataRights/exportJob";
import { onRequest } from "firebase-functions/https";
import { sendBlob } from "../media/sendBlob";
import { createNoticePage } from "../pages/createNoticePage";
import { withPageAssets } from "../pages/pageAssets";
import { sendPage } from "../pages/sendPage";
import { parseExportLink } from "./exportLinks";
import { findExportDownload } from "./findExportDownload";

/** A request holds several copies of its response in memory. */
const MAX_CONCURRENT_REQUESTS = 4;

const EXPIRED_LINK_PAGE = createNoticePage(
  "This link no longer works",
  `Links last up to ${EXPORT_LIFETIME_DAYS} days. For a new one, open Settings in the Quadmate app and choose Download my data.`,
);

/** Serves export links. They open in any browser, so their signature replaces the ID token. */
export const handleExportRequest = onRequest(
  { concurrency: MAX_CONCURRENT_REQUESTS },
  withPageAssets(async (request, response) => {
    const link = parseExportLink(request.path);
    const download = link && (await findExportDownload(link, Date.now()));
    if (!download) return sendPage(response.status(404), EXPIRED_LINK_PAGE);

    await sendBlob(request, response.attachment(download.fileName), download);
  }),
);
