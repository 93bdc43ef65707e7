import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHandler } from '../../context/useAction.js';
import AppButton from '../AppButton.js';
import Card from '../Card.js';
import Intro from '../Intro.js';
import ProgressBar from '../ProgressBar.js';
import Row from '../Row.js';
import Screen from '../Screen.js';
import Tile from '../Tile.js';
import { BirthSizeFields, DetailFields, MainFields } from './ChildFields.js';
import { useNewChildForm } from './useNewChildForm.js';

const STEPS = {
  baby: [
    { name: 'mode' },
    { name: 'baby', Fields: MainFields, asks: ['name', 'birthDate'] },
    { name: 'details', Fields: DetailFields, asks: ['sex', 'dueDate'] },
    { name: 'size', Fields: BirthSizeFields, asks: ['weightG', 'lengthMm'] },
  ],
  pregnancy: [
    { name: 'mode' },
    { name: 'pregnancy', Fields: MainFields, asks: ['name', 'dueDate'] },
  ],
};

const STEP_LOOK = {
  mode: { icon: 'favorite', tone: 'breast' },
  pregnancy: { icon: 'pregnant-woman', tone: 'breast' },
  baby: { icon: 'child-care', tone: 'primary' },
  details: { icon: 'event', tone: 'sleep' },
  size: { icon: 'straighten', tone: 'teal' },
};

const ModeTiles = ({ onChoose }) => {
  const { t } = useTranslation();

  return (
    <Row>
      <Tile
        icon="pregnant-woman"
        tone="breast"
        label={t('children.modes.pregnancy')}
        detail={t('children.modes.pregnancyDetail')}
        onPress={() => onChoose('pregnancy')}
      />
      <Tile
        icon="child-care"
        label={t('children.modes.baby')}
        detail={t('children.modes.babyDetail')}
        onPress={() => onChoose('baby')}
      />
    </Row>
  );
};

/** Adds a baby or a pregnancy, a few questions at a time. `children` go under the first step. */
const ChildSteps = ({ onCreated = () => {}, children }) => {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const { control, handleSubmit, clearErrors, create, chooseMode } = useNewChildForm({ onCreated });
  const mode = useWatch({ control, name: 'mode' }) ?? 'baby';
  const steps = STEPS[mode];
  const { name, Fields, asks } = steps[index];
  const isLast = index === steps.length - 1;

  const handleMode = (chosen) => {
    chooseMode(chosen);
    setIndex(1);
  };

  const handleValid = (value) => (isLast ? create(value) : setIndex(index + 1));

  // A problem with a later step's field is shown when that step is reached.
  const handleInvalid = (errors) => {
    if (isLast || asks.some((field) => errors[field])) return;
    clearErrors();
    setIndex(index + 1);
  };

  const handleNext = useHandler(() => handleSubmit(handleValid, handleInvalid)());

  return (
    <Screen
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={
        Fields && (
          <AppButton
            label={t(isLast ? 'children.finish' : 'common.continue')}
            onPress={handleNext}
          />
        )
      }
    >
      <ProgressBar
        height={4}
        label={t('children.step', { step: index + 1, steps: steps.length })}
        progress={(index + 1) / steps.length}
      />
      <Intro
        {...STEP_LOOK[name]}
        title={t(`children.steps.${name}.title`)}
        text={t(`children.steps.${name}.text`)}
      />
      {Fields ? (
        <Card roomy>
          <Fields control={control} mode={mode} />
        </Card>
      ) : (
        <>
          <ModeTiles onChoose={handleMode} />
          {children}
        </>
      )}
    </Screen>
  );
};

export default ChildSteps;
