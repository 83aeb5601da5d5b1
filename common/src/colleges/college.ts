export interface College {
  id: string;
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** Omitted in the directory when unknown. */
  city?: string;
  /** Acronyms and short, former and native names. */
  aliases: string[];
  domains?: string[];
  /** Set on a college that a student added. */
  isAdded?: boolean;
}
