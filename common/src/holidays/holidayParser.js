// The declarations that date-holidays-parser 3.7 ships have a syntax error. Importing it through
// this file makes the compiler read holidayParser.d.ts instead.
export { default } from "date-holidays-parser";
