export function requireElement<Type extends Element>(
  selector: string,
  elementClass: new () => Type,
  root: ParentNode = document,
): Type {
  const element = root.querySelector(selector);
  if (element instanceof elementClass) return element;
  throw new Error(`selector ${selector} matches no ${elementClass.name}`);
}
