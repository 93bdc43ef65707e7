import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarisePlan } from '../../../rules/imports/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { useChildren } from '../../context/ChildContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import IconCircle from '../IconCircle.js';
import Notice from '../Notice.js';
import Row from '../Row.js';

const GROUP_LOOK = {
  ...CARE_LOOK,
  child: { tone: 'breast', icon: 'child-care' },
  measurement: { tone: 'nappy', icon: 'straighten' },
  document: { tone: 'amber', icon: 'description' },
  private: { tone: 'sleep', icon: 'lock' },
  other: { tone: 'neutral', icon: 'checklist' },
};

/** What the import would add. */
const PlanCard = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const { children } = useChildren();
  const { counts, dates, beforeBirth } = useMemo(
    () => summarisePlan(plan, { children, timeZone }),
    [plan, children, timeZone],
  );
  const { additions, heldCount, documentsWithoutFile } = plan;
  const groups = Object.keys(GROUP_LOOK).filter((group) => counts[group]);

  return (
    <Card>
      <View>
        <Heading>{t('transfer.plan.title', { count: additions.length })}</Heading>
        {dates && (
          <AppText tone="muted">{[...new Set(dates)].map(format.fullDate).join(' – ')}</AppText>
        )}
      </View>

      {groups.length > 0 && (
        <Row wrap>
          {groups.map((group) => (
            <Row key={group} accessible style={styles.group}>
              <IconCircle {...GROUP_LOOK[group]} />
              <View style={styles.text}>
                <AppText variant="strong">{t('transfer.number', { value: counts[group] })}</AppText>
                <AppText variant="caption" tone="muted">
                  {t(`transfer.groups.${group}`, { count: counts[group] })}
                </AppText>
              </View>
            </Row>
          ))}
        </Row>
      )}

      {heldCount > 0 && (
        <Notice icon="done-all" tone="nappy" text={t('transfer.plan.held', { count: heldCount })} />
      )}
      {beforeBirth.map(({ child, count }) => (
        <Notice
          key={child.id}
          tone="amber"
          text={t('transfer.plan.beforeBirth', { count, name: child.name })}
        />
      ))}
      {documentsWithoutFile.length > 0 && (
        <Notice
          tone="amber"
          title={t('transfer.plan.withoutFile', { count: documentsWithoutFile.length })}
          text={documentsWithoutFile.map(({ title }) => title).join('\n')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexBasis: '45%', minWidth: 140 },
  text: { flex: 1 },
});

export default PlanCard;
