import {
  resolveSetting,
  type SettingDefinition,
  type SettingValue,
} from "@quadmate/common/records/setting";
import { useSession } from "../providers/SessionProvider";
import { useRecord } from "./useRecords";

/** Returns a synced setting and the function that saves it. */
export function useSetting<Value extends SettingValue>(definition: SettingDefinition<Value>) {
  const { records } = useSession();
  const setting = useRecord("settings", definition.id);

  function saveSetting(value: Value): void {
    records.saveRecord("settings", { id: definition.id, value });
  }

  return [resolveSetting(definition, setting?.value), saveSetting] as const;
}
