import { accountHandlers } from "../account/accountHandlers";
import { campusHandlers } from "../campus/campusHandlers";
import { chatHandlers } from "../chats/chatHandlers";
import { dataRightsHandlers } from "../dataRights/dataRightsHandlers";
import { moderationHandlers } from "../moderation/moderationHandlers";
import { pairingHandlers } from "../pairing/pairingHandlers";
import { peopleHandlers } from "../people/peopleHandlers";
import { sharingHandlers } from "../sharing/sharingHandlers";
import { splitHandlers } from "../splits/splitHandlers";
import { supportHandlers } from "../support/supportHandlers";

export const HANDLERS = {
  ...accountHandlers,
  ...sharingHandlers,
  ...peopleHandlers,
  ...chatHandlers,
  ...splitHandlers,
  ...campusHandlers,
  ...moderationHandlers,
  ...supportHandlers,
  ...pairingHandlers,
  ...dataRightsHandlers,
};
