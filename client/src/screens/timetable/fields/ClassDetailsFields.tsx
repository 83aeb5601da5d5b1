import type { ClassDetails } from "@quadmate/common/timetable/classTime";
import { listUsedRooms } from "@quadmate/common/timetable/entrySuggestions";
import { MAX_ATTENDANCE_WEIGHT } from "@quadmate/common/timetable/timetableRecords";
import type { PropsWithChildren } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "../../../components/buttons/Chip";
import { Stepper } from "../../../components/inputs/Stepper";
import { TextField } from "../../../components/inputs/TextField";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";
import type { ClassDetailsValues } from "./classFormSchemas";
import { TimeRangeFields } from "./TimeRangeFields";

interface ClassDetailsFieldsProps {
  /** Their times and rooms are offered as one-tap choices. */
  otherClasses: readonly ClassDetails[];
}

/** The time, room and weight of the enclosing form. `children` follow the room. */
export function ClassDetailsFields({
  otherClasses,
  children,
}: PropsWithChildren<ClassDetailsFieldsProps>) {
  const { t } = useTranslation("timetable");
  const { control, setValue } = useFormContext<ClassDetailsValues>();
  const [room, attendanceWeight] = useWatch({ control, name: ["room", "attendanceWeight"] });
  const usedRooms = listUsedRooms(otherClasses);

  return (
    <>
      <TimeRangeFields otherClasses={otherClasses} />
      <View className="gap-1">
        <TextField
          control={control}
          name="room"
          label={t("fields.room")}
          placeholder={t("fields.optional")}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        {usedRooms.length > 0 && (
          <ChipRow>
            {usedRooms.map((usedRoom) => (
              <Chip
                key={usedRoom}
                label={usedRoom}
                isSelected={usedRoom === room}
                onPress={() =>
                  setValue("room", usedRoom, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipRow>
        )}
      </View>
      {children}
      <ListCard>
        <ListRow
          title={t("fields.weight")}
          subtitle={t("fields.weightHint")}
          action={
            <Stepper
              label={t("fields.weight")}
              value={attendanceWeight}
              min={1}
              max={MAX_ATTENDANCE_WEIGHT}
              onChange={(value) => setValue("attendanceWeight", value, { shouldDirty: true })}
            />
          }
        />
      </ListCard>
    </>
  );
}
