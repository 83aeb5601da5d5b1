import type { CollegeChoice } from "@quadmate/common/colleges/addedCollege";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import type { StackScreenProps } from "@react-navigation/stack";
import type { AccountRouteParams } from "./accountRoutes";

export type SignedOutParams = Pick<AccountRouteParams, "SignIn" | "ResetPassword"> & {
  Welcome: undefined;
  CreateAccount: undefined;
  BirthDate: undefined;
  CollegePick: { birthDate: LocalDate };
  NameAndCourse: { birthDate: LocalDate; college: CollegeChoice; collegeName: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParams> = StackScreenProps<
  SignedOutParams,
  Name
>;
