import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { fetchNow } from '../../api/api';
import { useGetContractQuery } from '../../api/contract';
import { Masthead, Page, RefreshLine } from '../../components';
import { radius, space } from '../../constants';
import { useContract } from '../../store/ActiveContract';
import { ConnectionCard } from '../Connection';
import { ListCaveats, useBills } from '../Invoices';
import { NoticeBell } from '../Notices';
import { OpenTickets } from '../Support';
import { NextBill } from './NextBill';
import { OutageCard } from './OutageCard';
import { ServiceStanding } from './ServiceStanding';
import { Shortcuts } from './Shortcuts';
import { ContractSwitcher } from './switcher/ContractSwitcher';

const SHOWN = ['getInvoices', 'getContract', 'getConnection', 'getTickets'];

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
            <NoticeBell />
          </View>
          <NextBill query={query} bills={bills} />
        </Masthead>
      }
    >
      <ListCaveats query={query} />
      <ServiceStanding bills={bills} incomplete={query.data?.incomplete} />
      <OutageCard />
      <ConnectionCard />
      <Shortcuts bills={bills} />
      <OpenTickets />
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
