import { createContext, useContext, useMemo } from "react";
import { CURRENCIES } from "../helpers/currencies.js";
import { formatMoney } from "../helpers/money.js";

const CurrencyContext = createContext(null);

/** Returns `{ symbol, formatAmount(cents) }` for the business's currency. */
export const useCurrency = () => useContext(CurrencyContext);

export const CurrencyProvider = ({ currency, children }) => {
  const value = useMemo(
    () => ({
      symbol: CURRENCIES[currency].symbol,
      formatAmount: (cents) => formatMoney(cents, currency),
    }),
    [currency],
  );
  return <CurrencyContext value={value}>{children}</CurrencyContext>;
};
