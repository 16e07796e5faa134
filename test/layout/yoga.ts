import { StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import { measurerOf } from './text';

const pascal = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const ENUMS = {
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
  overflow: Overflow,
};
const GUTTERS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

function applyStyle(yoga, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined) continue;
    const [, box, edge] =
      /^(margin|padding)(\w*)$/.exec(name) ?? /^(border)(\w*)Width$/.exec(name) ?? [];
    if (box) yoga[`set${pascal(box)}`](Edge[edge || 'All'], value);
    else if (name in ENUMS) yoga[`set${pascal(name)}`](ENUMS[name][pascal(value)]);
    else if (name in GUTTERS) yoga.setGap(GUTTERS[name], value);
    else if (name === 'inset') yoga.setPosition(Edge.All, value);
    else if (name === 'position') yoga.setPositionType(PositionType[pascal(value)]);
    else if (/^(top|right|bottom|left)$/.test(name)) yoga.setPosition(Edge[pascal(name)], value);
    else if (/^(flex\w*|(min|max)?(width|height))$/i.test(name)) yoga[`set${pascal(name)}`](value);
  }
}

/** The style and the children that a view has on a phone, where Jest's mock of it differs. */
function asOnPhone({ type, props, children }) {
  if (type === 'KeyboardProvider') return [{ flex: 1 }, children];
  if (type === 'RNSScreenStack') return [props.style, children.slice(-1)];
  if (type === 'RNSVGSvgView') return [props.style, []];
  if (type !== 'RCTScrollView') return [props.style, children ?? []];
  const flexDirection = props.horizontal ? 'row' : 'column';
  return [
    [{ flexGrow: 1, flexShrink: 1, overflow: 'scroll', flexDirection }, props.style],
    [{ ...children.at(-1), props: { style: [{ flexDirection }, props.contentContainerStyle] } }],
  ];
}

/** Returns a function that lays rendered views out as React Native does, and lists every box. */
export async function loadLayoutEngine() {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  return (views, { width, height, fontScale }) => {
    const boxes = [];
    function build(node, parent) {
      const [styles, children] = asOnPhone(node);
      const box = {
        ...node,
        parent,
        style: StyleSheet.flatten(styles) ?? {},
        yoga: Yoga.Node.create(config),
      };
      boxes.push(box);
      applyStyle(box.yoga, box.style);
      if (node.type.startsWith('Text')) {
        Object.assign(box, measurerOf(node, fontScale));
        box.yoga.setMeasureFunc(box.measure);
      } else children.forEach((child, index) => box.yoga.insertChild(build(child, box), index));
      return box.yoga;
    }

    const root = build({
      type: 'View',
      props: { style: { width, height } },
      children: [views].flat(),
    });
    root.calculateLayout(width, height);
    for (const box of boxes) Object.assign(box, box.yoga.getComputedLayout());
    root.freeRecursive();
    return boxes;
  };
}
