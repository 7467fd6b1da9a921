import { View } from '@react-pdf/renderer';
import { createElement } from 'react';
import {
  createStackedLabel,
  createText,
  createTextBlock,
  createView,
} from './elements.js';
import { colors } from './theme.js';

const MIN_NUMBER_COLUMN_WIDTH = 54;
const DIGIT_WIDTH = 5.2;
const CELL_GAP = 8;

const ROW_STYLE = { flexDirection: 'row', paddingHorizontal: 10 };

/** The first column takes the width that the number columns leave. */
function getColumnStyle(rows, columnIndex) {
  if (columnIndex === 0) {
    return { flex: 1 };
  }
  const maxLength = Math.max(0, ...rows.map(row => row[columnIndex].length));
  return {
    width: Math.max(
      MIN_NUMBER_COLUMN_WIDTH,
      maxLength * DIGIT_WIDTH + CELL_GAP,
    ),
  };
}

const getTextAlign = columnIndex => (columnIndex === 0 ? 'left' : 'right');

/** The header repeats on every page that the table reaches. */
export function createTable({ columns, rows }) {
  const columnStyles = columns.map((_label, index) =>
    getColumnStyle(rows, index),
  );
  const header = createElement(
    View,
    {
      fixed: true,
      style: {
        ...ROW_STYLE,
        paddingVertical: 6,
        borderRadius: 6,
        backgroundColor: colors.text,
      },
    },
    ...columns.map((label, index) =>
      createView(
        columnStyles[index],
        createStackedLabel(label, {
          color: colors.surface,
          fontWeight: 'bold',
          textAlign: getTextAlign(index),
        }),
      ),
    ),
  );
  const createRow = cells =>
    createTextBlock(
      cells[0],
      {
        ...ROW_STYLE,
        paddingTop: 7,
        paddingBottom: 5,
        borderBottomWidth: 0.5,
        borderBottomColor: colors.border,
      },
      ...cells.map((cell, index) =>
        createView(
          columnStyles[index],
          createText(cell, { textAlign: getTextAlign(index) }),
        ),
      ),
    );
  return createView({ marginTop: 20 }, header, ...rows.map(createRow));
}
