/** The keys of an English message tree, less the singular forms that Japanese lacks. */
export type Translation<Messages> = {
  [
    Key in keyof Messages as Key extends `${string}_one` ? never : Key
  ]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};
