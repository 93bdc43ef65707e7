import { useNavigation } from '@react-navigation/native';

import { developmentMonthsOn } from '../../../rules/development/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { joinDetails } from '../../utils/format.js';
import CheckRow from '../CheckRow.js';
import RowGroup from '../RowGroup.js';
import { MILESTONE_TONE } from './look.js';
import MilestoneWindow from './MilestoneWindow.js';
import { useMilestoneDates } from './useMilestoneDates.js';

const MilestoneList = ({ child, milestones }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const dates = useMilestoneDates(child);

  const describeDate = (date) =>
    joinDetails(format.date(date), date > child.birthDate && format.age(child, date));

  return (
    <RowGroup>
      {milestones.map((milestone) => {
        const date = dates.get(milestone.id);
        return (
          <CheckRow
            key={milestone.id}
            tone={MILESTONE_TONE}
            title={milestone.title}
            detail={date ? describeDate(date) : milestone.hint}
            checked={Boolean(date)}
            onChange={() =>
              navigation.navigate('Milestone', { childId: child.id, milestoneId: milestone.id })
            }
          >
            {milestone.window && (
              <MilestoneWindow
                {...milestone.window}
                reachedMonths={date && developmentMonthsOn(child, date)}
              />
            )}
          </CheckRow>
        );
      })}
    </RowGroup>
  );
};

export default MilestoneList;
