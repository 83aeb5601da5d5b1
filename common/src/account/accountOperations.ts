import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { collegeChoiceSchema } from "../colleges/addedCollege";
import { courseSchema, displayNameSchema, userSchema } from "../users/user";
import { ageClaimSchema } from "./age";
import { codePurposeSchema, emailSchema, passwordSchema, signInCodeSchema } from "./credentials";

export const accountOperations = {
  requestSignInCode: {
    request: z.object({ email: emailSchema, purpose: codePurposeSchema }),
    response: z.void(),
  },
  verifySignInCode: {
    request: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      newPassword: passwordSchema.nullable(),
    }),
    response: z.object({ customToken: z.string() }),
  },
  confirmAge: { request: ageClaimSchema, response: z.void() },
  completeSignUp: {
    request: ageClaimSchema.extend({
      college: collegeChoiceSchema,
      displayName: displayNameSchema,
      course: courseSchema.nullable(),
    }),
    response: z.void(),
  },
  changeCollege: { request: z.object({ college: collegeChoiceSchema }), response: z.void() },
  findAccountClosure: {
    request: userSchema.pick({ createdAt: true }).extend({ userId: userSchema.shape.id }),
    response: z.enum(["banned", "deleted"]).nullable(),
  },
  assertNotThrottled: { request: z.object({}), response: z.void() },
} satisfies OperationTable;
