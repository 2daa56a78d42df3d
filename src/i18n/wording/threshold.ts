const band =
  'across a continuous band covering the central three quarters of the tread breadth and its entire circumference';

export const threshold = {
  uk: `The figure named for cars and light vans in the United Kingdom is {{figure}} ${band} (Road Vehicles (Construction and Use) Regulations 1986, regulation 27; in Northern Ireland, Motor Vehicles (Construction and Use) Regulations (Northern Ireland) 1999, regulation 32).`,
  state: {
    cited: 'The figure named for {{state}} is {{figure}} ({{citation}}).',
    published:
      'The figure commonly published for {{state}} is {{figure}}; it has not been confirmed in the state’s own code.',
    none: '{{state}}: this state sets no figure for tread depth ({{citation}}).',
    noneInDistrict: 'The {{state}} sets no figure for tread depth ({{citation}}).',
  },
  otherStates: 'Most states name 2/32 in; two are listed with a lower figure and seven with none.',
  singlePoint: 'Every tread reading on this sheet is a single point measurement.',
  outcome: {
    atOrAbove: 'at or above the {{figure}} figure',
    below: 'below the {{figure}} figure',
    noFigure: 'no figure set in this state',
  },
  namedForUk: `named for the UK, ${band}`,
  namedForState: 'named for {{state}}',
  line: '{{reading}} — {{outcome}} {{whose}}; single point measurement.',
  brief: '{{outcome}}; single point measurement',
};
