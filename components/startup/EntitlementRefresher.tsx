export default function EntitlementRefresher(): null {
  return null;
}
