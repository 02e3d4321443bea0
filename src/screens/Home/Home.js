import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { fetchNow } from '../../api/api';
import { useGetContractQuery } from '../../api/contract';
import { Masthead, Page, RefreshLine } from '../../components';
import { radius, space } from '../../constants';
import { useContract } from '../../store/ActiveContract';
import { ListCaveats, useBills } from '../Invoices';
import { NextBill } from './NextBill';
import { OutageCard } from './OutageCard';
import { ServiceStanding } from './ServiceStanding';
import { ContractSwitcher } from './switcher/ContractSwitcher';

const SHOWN = ['getInvoices', 'getContract'];

export function Home() {
  const dispatch = useDispatch();
  const contract = useContract();
  const { query, bills } = useBills();
  useGetContractQuery(contract);
  const refresh = () =>
    Promise.all(
      SHOWN.map(endpointName => dispatch(fetchNow(endpointName, contract))),
    );

  return (
    <Page
      onRefresh={refresh}
      masthead={
        <Masthead style={styles.masthead}>
          <View style={styles.bar}>
            <ContractSwitcher />
          </View>
          <NextBill query={query} bills={bills} />
        </Masthead>
      }
    >
      <ListCaveats query={query} />
      <ServiceStanding bills={bills} />
      <OutageCard />
      <RefreshLine query={query} onRefresh={refresh} />
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: {
    borderBottomLeftRadius: radius.home,
    borderBottomRightRadius: radius.home,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
