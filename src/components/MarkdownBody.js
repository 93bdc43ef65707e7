import { useMemo } from 'react';
import { View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { SPACE, TYPE } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';

const optionsFor = (palette) => {
  const heading = {
    ...TYPE.heading,
    marginTop: SPACE.lg,
    marginBottom: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };

  return {
    theme: {
      colors: {
        text: palette.text,
        link: palette.tones.primary.ink,
        code: palette.inset,
        border: palette.line,
      },
    },
    styles: {
      text: TYPE.body,
      li: { ...TYPE.body, paddingBottom: SPACE.xs },
      strong: { ...TYPE.body, fontWeight: '600' },
      paragraph: { paddingVertical: 6 },
      h2: heading,
      h3: { ...heading, ...TYPE.strong },
    },
  };
};

/** For bundled content only. What users or a model wrote is shown as plain text. */
const MarkdownBody = ({ children }) => {
  const palette = usePalette();
  const options = useMemo(() => optionsFor(palette), [palette]);

  return <View>{useMarkdown(children, options)}</View>;
};

export default MarkdownBody;
