import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Page,
  Row,
  RowGroup,
  RowsSkeleton,
  Text,
  TitleBar,
  useAnnouncement,
  useContractName,
} from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { Advice } from './Advice';
import { diagnose } from './diagnose';
import { findingText } from './findingsText';
import { NextSteps } from './NextSteps';

const LOOKS = {
  fine: { icon: 'check', tone: 'good' },
  unknown: { icon: 'help', tone: 'neutral' },
  outage: { icon: 'alert-outline', tone: 'caution' },
};
const FAULT = { icon: 'close', tone: 'bad' };

/** "Sem internet?": checks billing, the provider's network and the equipment, and leads to what helps. */
export function Diagnosis({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contract = useContract();
  const [report, setReport] = useState();
  const [earlier, setEarlier] = useState();
  const repeated = Boolean(report) && report.outcome === earlier?.outcome;

  useEffect(() => {
    if (!report) {
      dispatch(diagnose(contract)).then(setReport);
    }
  }, [report, contract, dispatch]);

  // Whatever was done on the next screen may have fixed it.
  useEffect(
    () => navigation.addListener('focus', () => setReport(undefined)),
    [navigation],
  );

  function checkAgain() {
    setEarlier(report);
    setReport(undefined);
  }

  const headings = [repeated && 'headingAgain', 'heading'].filter(Boolean);
  const heading = t(
    report
      ? headings.map(key => `diagnosis.outcomes.${report.outcome}.${key}`)
      : 'diagnosis.checking',
  );
  useAnnouncement(heading);

  return (
    <Page
      bar={
        <TitleBar title={t('diagnosis.title')} subtitle={useContractName()} />
      }
      footer={
        report && (
          <NextSteps
            report={report}
            repeated={repeated}
            onCheckAgain={checkAgain}
          />
        )
      }
    >
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      {report ? (
        <>
          {!['phoneOffline', 'expired'].includes(report.outcome) && (
            <RowGroup>
              {Object.entries(report.checks).map(([check, finding]) => (
                <Row
                  key={check}
                  accessible
                  {...(LOOKS[finding] ?? FAULT)}
                  title={t(`diagnosis.checks.${check}.title`)}
                  detail={findingText(check, finding)}
                />
              ))}
            </RowGroup>
          )}
          <Advice report={report} />
        </>
      ) : (
        <RowsSkeleton />
      )}
    </Page>
  );
}
