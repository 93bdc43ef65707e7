import { screen } from '@testing-library/react-native';

import { settle } from './app.js';

const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

const isControl = ({ type, props }) => type === 'TextInput' || CONTROL_ROLES.includes(props.role);

const faultsIn = (node, ancestors = []) => {
  if (typeof node === 'string') {
    return ancestors.some(({ type }) => type === 'Text') ? [] : [`"${node}" is outside Text`];
  }
  const { type, props, children } = node;
  const isSwallowed = isControl(node) && ancestors.some((view) => view.props.accessible);
  const isUndrawable = type.startsWith('RNSVG') && /NaN|Infinity/.test(Object.values(props));

  return [
    isSwallowed && `VoiceOver cannot reach a ${props.role ?? type} inside an accessible view`,
    isUndrawable && `${type} has a coordinate that is not a number`,
    ...(children ?? []).flatMap((child) => faultsIn(child, [...ancestors, node])),
  ].filter(Boolean);
};

// Jest lays nothing out, and a chart is an empty view until it knows its width.
const measureEmptyViews = ({ props, children }) => {
  if (children) children.forEach(measureEmptyViews);
  else props?.onLayout?.({ nativeEvent: { layout: LAYOUT } });
};

/** What is on screen that a browser forgives and a phone does not. */
export const findNativeFaults = async () => {
  await settle(() => measureEmptyViews(screen.toJSON()));
  return faultsIn(screen.toJSON());
};
