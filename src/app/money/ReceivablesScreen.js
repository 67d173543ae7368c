import { useCallback } from "react";
import {
  AppText,
  EmptyState,
  PagedList,
  Screen,
  Section,
  useCurrency,
} from "../../components/index.js";
import {
  AgeGroupsCard,
  ClientAccountCard,
  useAgeGroups,
  useClientAccounts,
} from "../../features/invoices/index.js";
import { sumBy } from "../../helpers/numbers.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const ReceivablesScreen = () => {
  const { openClient } = useRecordNavigation();
  const { formatAmount } = useCurrency();
  const { data: groups = [] } = useAgeGroups();
  const renderAccount = useCallback(
    ({ item }) => <ClientAccountCard account={item} onPress={openClient} />,
    [openClient],
  );

  return (
    <Screen title="Who owes you">
      <PagedList
        query={useClientAccounts()}
        renderItem={renderAccount}
        header={
          groups.length > 0 && (
            <>
              <Section
                title="Open invoices by age"
                detail={formatAmount(sumBy(groups, (group) => group.balanceCents))}
              >
                <AgeGroupsCard groups={groups} />
              </Section>
              <AppText role="heading" variant="section" color="textMuted">
                By client
              </AppText>
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="Everyone has paid"
            message="Clients with an unpaid invoice or unused credit show here."
          />
        }
      />
    </Screen>
  );
};

export default ReceivablesScreen;
