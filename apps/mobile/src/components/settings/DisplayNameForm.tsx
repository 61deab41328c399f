// SKELETON
export function DisplayNameForm(_props: { onSaved: () => void }) {
  return null;
}
