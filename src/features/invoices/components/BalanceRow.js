import { AmountRow } from "../../../components/index.js";

/** A negative balance is shown as credit. */
const BalanceRow = ({ balanceCents }) =>
  balanceCents < 0 ? (
    <AmountRow label="Credit" amountCents={-balanceCents} color="successText" isEmphasized />
  ) : (
    <AmountRow label="Balance" amountCents={balanceCents} isEmphasized />
  );

export default BalanceRow;
