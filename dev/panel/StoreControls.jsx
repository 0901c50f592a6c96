import { Action, Choice, Section, Toggle } from "./controls";

const PURCHASE_ERROR_CODES = {
  Completes: null,
  "Needs approval": "pending",
  Cancelled: "cancelled",
  Refused: "refused",
};

export default function StoreControls({ app: { adapters } }) {
  const { billing } = adapters;

  return (
    <>
      <Section title="Store">
        <Action label="Grant annual" onPress={() => billing.grantProduct("annual")} />
        <Action label="Grant lifetime" onPress={() => billing.grantProduct("lifetime")} />
        <Action label="Refund or lapse" onPress={billing.revokeProduct} />
        <Action label="Buy on another phone" onPress={() => billing.setOwnedProduct("annual")} />
        <Toggle label="Store offline" onChange={billing.setOffline} />
        <Toggle label="Store slow" onChange={billing.setSlow} />
        <Toggle label="Trial ineligible" onChange={billing.setTrialIneligible} />
      </Section>
      <Section title="Next purchase">
        <Choice options={PURCHASE_ERROR_CODES} onChange={billing.setPurchaseErrorCode} />
        <Action label="Approve pending purchase" onPress={billing.approvePurchase} />
      </Section>
    </>
  );
}
