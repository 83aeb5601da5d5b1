import { dequal } from "dequal/lite";

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: object[];
}

/** The format of firestore.indexes.json. */
interface IndexConfiguration {
  indexes: Index[];
  fieldOverrides: FieldOverride[];
}

const ASCENDING = { order: "ASCENDING" };
const DESCENDING = { order: "DESCENDING" };

/** An index lists equality filters, then sort orders, then the range filters that have none. */
function getRequiredIndex(queryShape: string): Index {
  const [collection = "", clauseList = ""] = queryShape.split(": ");
  const clauses = clauseList.split(", ").map((clause) => {
    const [fieldPath = "", operator = ""] = clause.split(" ");
    return { fieldPath, operator };
  });
  const selectClauses = (...operators: string[]) =>
    clauses.filter(({ operator }) => operators.includes(operator));

  const modes = new Map<string, object>();
  for (const { fieldPath, operator } of selectClauses("==", "in", "array-contains")) {
    modes.set(fieldPath, operator === "array-contains" ? { arrayConfig: "CONTAINS" } : ASCENDING);
  }
  let lastOrder = ASCENDING;
  for (const { fieldPath, operator } of selectClauses("asc", "desc")) {
    lastOrder = operator === "desc" ? DESCENDING : ASCENDING;
    modes.set(fieldPath, lastOrder);
  }
  for (const { fieldPath } of clauses) {
    if (!modes.has(fieldPath)) modes.set(fieldPath, lastOrder);
  }

  return {
    collectionGroup: collection.replace("**/", ""),
    queryScope: collection.startsWith("**/") ? "COLLECTION_GROUP" : "COLLECTION",
    fields: [...modes].map(([fieldPath, mode]) => ({ fieldPath, ...mode })),
  };
}

/** An override replaces the automatic indexes, which have only collection scope. */
function hasSingleFieldIndex(
  fieldOverrides: FieldOverride[],
  { collectionGroup, queryScope }: Index,
  { fieldPath, ...mode }: IndexField,
): boolean {
  const overrides = fieldOverrides.filter((entry) => entry.collectionGroup === collectionGroup);
  const [closestOverride] = [fieldPath, fieldPath.split(".")[0], "*"].flatMap((path) =>
    overrides.filter((entry) => entry.fieldPath === path),
  );
  if (!closestOverride) return queryScope === "COLLECTION";
  return closestOverride.indexes.some((index) => dequal(index, { queryScope, ...mode }));
}

/** Stricter than Firestore, which can also merge indexes for a query with only equality filters. */
export function hasIndex(configuration: IndexConfiguration, queryShape: string): boolean {
  const requiredIndex = getRequiredIndex(queryShape);
  const [firstField, secondField] = requiredIndex.fields;
  return firstField && !secondField
    ? hasSingleFieldIndex(configuration.fieldOverrides, requiredIndex, firstField)
    : configuration.indexes.some((index) => dequal(index, requiredIndex));
}
