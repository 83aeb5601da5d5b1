import { getDevicesCollection } from "../../pairing/pairingDocuments";
import { deleteUserPairings } from "../../pairing/removePairings";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

export const pairingSource: UserDataSource = {
  collectionNames: ["pairedDevices", "pairingCodes", "pairingSessions"],
  exportFiles: [
    {
      name: "pairedDevices",
      description: "Computers you paired",
      readRecords: ({ user }) => streamRecords(getDevicesCollection(user.id)),
    },
  ],
  removeData: deleteUserPairings,
};
