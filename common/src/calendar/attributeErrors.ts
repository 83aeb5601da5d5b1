import { ApiError } from "../api/ApiError";

/** Runs `action`, and reports an invalid date, rule or zone as a fault of the event `title`. */
export function attributeErrors<Result>(title: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError("calendarInvalidEvent", `event "${title}" is invalid: ${String(error)}`, {
      title: title.slice(0, 80),
    });
  }
}
