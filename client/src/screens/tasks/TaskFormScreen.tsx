import { taskSchema, type Task } from "@quadmate/common/tasks/task";
import { createTaskDraft, toTaskDraft, type TaskDraft } from "@quadmate/common/tasks/taskDraft";
import { useRef, useState } from "react";
import { useController, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button } from "../../components/buttons/Button";
import { DeleteButton } from "../../components/buttons/DeleteButton";
import { MissingRecordScreen } from "../../components/feedback/MissingRecordScreen";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow } from "../../components/lists/SelectionRows";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { DueFields } from "./DueFields";
import { ReminderFields } from "./ReminderFields";
import { SubjectField } from "./SubjectField";
import { useTaskActions } from "./useTaskActions";
import { useTaskForm } from "./useTaskForm";

export function TaskFormScreen({ route }: ScreenProps<"TaskForm">) {
  const { t } = useTranslation("tasks");
  const { records } = useSession();
  const { taskId, subjectId = null, type = "assignment" } = route.params ?? {};
  // A snapshot, so that a sync or a deletion does not replace the form while it is open.
  const [savedTask] = useState(() => (taskId ? records.getRecord("tasks", taskId) : undefined));

  if (savedTask) return <TaskForm initialDraft={toTaskDraft(savedTask)} savedTask={savedTask} />;
  if (!taskId) {
    return <TaskForm initialDraft={{ ...createTaskDraft(Date.now()), subjectId, type }} />;
  }
  return (
    <MissingRecordScreen
      isModal
      icon="flag-off-outline"
      title={t("missing.title")}
      message={t("missing.message")}
    />
  );
}

function TaskForm({ initialDraft, savedTask }: { initialDraft: TaskDraft; savedTask?: Task }) {
  const { t } = useTranslation("tasks");
  const { deleteTask } = useTaskActions();
  const { form, saveTask, leaveForm } = useTaskForm(initialDraft, savedTask);
  const { field: typeField } = useController({ control: form.control, name: "type" });
  const { field: doneField } = useController({ control: form.control, name: "done" });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  /** An invalid title takes the focus. The reminder cannot, and may be out of view. */
  function showReminderError(errors: FieldErrors<TaskDraft>) {
    if (!errors.title) scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen
      isModal
      title={t(savedTask ? "form.editTitle" : "add")}
      actions={
        savedTask && (
          <DeleteButton
            label={t("menu.delete")}
            onPress={() => {
              deleteTask(savedTask);
              leaveForm();
            }}
          />
        )
      }
      footer={
        <Button
          label={t("form.save")}
          onPress={() => form.handleSubmit(saveTask, showReminderError)()}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <SegmentedControl
          options={taskSchema.shape.type.options.map((value) => ({
            value,
            label: t(`types.${value}`),
          }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        <TextField
          control={form.control}
          name="title"
          label={t("form.title")}
          placeholder={t(`form.titlePlaceholders.${typeField.value}`)}
          autoFocus={!savedTask}
          returnKeyType="done"
        />
        <SubjectField control={form.control} />
        <DueFields form={form} />
        <ReminderFields form={form} />
        {savedTask && (
          <ListCard>
            <CheckRow
              title={t("menu.markDone")}
              isChecked={doneField.value}
              onChange={doneField.onChange}
            />
          </ListCard>
        )}
      </ScrollContent>
    </Screen>
  );
}
