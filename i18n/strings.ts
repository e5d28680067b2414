/** The shape that a translation must have: the English keys, with any text. */
export type Strings<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Strings<English[Key]>;
};
