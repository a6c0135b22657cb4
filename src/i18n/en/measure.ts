import type { measure as japanese } from '../ja/measure';

export const measure: typeof japanese = {
  measurePoint: 'Measure point',
  measure: 'Measure',
  currentAccuracy: 'Accuracy',
  preparing: 'Preparing…',
  openReceiver: 'Open receiver',
  measureAgain: 'Measure again',
  antenna: {
    title: 'Before the first point',
    label: 'Antenna height',
    hint: 'From the pole tip to the antenna’s phase centre. Enter 0 if the receiver already subtracts it.',
    summary: 'Antenna {{height}} m',
    notSet: 'Antenna not set',
    submit: 'Start measuring',
  },
  setup: {
    title: 'Next point',
    next: 'Next',
    frameProblem: 'Set coordinates',
    frameProblemDetail: 'Position is hidden',
  },
  defaults: {
    title: 'Measurement defaults',
    epochCount: 'Epochs to average',
    epochCountHint: 'One epoch per second',
    twoSets: 'Observe two sets',
    twoSetsDescription: 'Compares the sets and stores their mean',
    horizontalTolerance: 'X, Y tolerance',
    verticalTolerance: 'Height tolerance',
    toleranceHint: 'The tolerances apply between two sets and to a check on a known point.',
    oneSetSummary: 'One set, epochs: {{epochCount}}',
    twoSetSummary: 'Two sets, epochs per set: {{epochCount}}',
    toleranceSummary: 'Limits: X, Y {{horizontal}} mm; H {{vertical}} mm',
  },
  observing: {
    title: 'Measuring {{name}}',
    set: 'Set {{setNumber}} of 2',
    progress: 'Epochs collected',
    scatter: 'Scatter',
    scatterPlot: 'Epochs around their mean; the outer ring is {{radius}} mm',
    holdStill: 'Hold the pole plumb and still',
    belowLimit: 'Paused: {{fix}}, H {{sigma}} m',
    belowLimitMessage: 'Stay on the point. Counting resumes when the accuracy recovers.',
    noSignal: 'Paused: no position',
    noSignalMessage: 'Check the receiver’s power and connection. Counting resumes when positions arrive.',
    confirmed: 'Accepting {{fix}}',
    continueAs: 'Continue as {{fix}}',
    lowResolution:
      'The receiver’s NMEA has too few decimals for centimetre work. Turn on its high-precision output.',
  },
  prompts: {
    no_receiver: {
      title: 'No receiver is connected',
      message: 'Connect an RTK receiver to measure a point.',
    },
    no_fix: {
      title: 'The receiver has no position yet',
      message: 'Move to open sky and wait for the accuracy badge to show a position.',
    },
    phone_only: {
      title: 'Measure with the phone’s GPS?',
      message:
        'No receiver is connected. This position is good to about {{sigma}} m, and is stored as Single without a height.',
      confirm: 'Use phone GPS',
    },
    below_limit: {
      title: 'Store a point below the accuracy limit?',
      message:
        'The receiver is in {{fix}} with H {{sigma}} m. A point needs Fix with H {{limit}} m or less. If you go on, it is stored with its real fix and accuracy.',
      confirm: 'Measure anyway',
      wait: 'Wait for Fix',
    },
    frame_problem: { title: 'Set the site’s coordinates first', open: 'Coordinate settings' },
    pole_moved: {
      title: 'The pole moved',
      message:
        'The position jumped while averaging, so this set was discarded. Level the pole on the point again.',
    },
    second_set: {
      title: 'Set 1 is complete',
      message:
        'Reinitialize the receiver (cover the antenna until it loses Fix), wait for a new Fix, and level the pole on the same point.',
      start: 'Start set 2',
    },
    sets_differ: {
      title: 'The two sets disagree',
      message:
        'One of them may be a wrong Fix. If you store their mean, the point is marked as over the tolerance.',
      confirm: 'Store anyway',
    },
    save_failed: { title: 'The point is not saved yet', discard: 'Discard point', retry: 'Save again' },
  },
  farFromSite: {
    far_from_points: {
      title: 'This position is {{distance}} km from the site',
      message:
        'No point of this site is near it. Check the open site, its zone ({{zone}}) and, for typed coordinates, the order of X and Y.',
    },
    outside_zone: {
      title: 'This position is outside zone {{zone}}',
      message: 'It is {{distance}} km from the zone’s origin. Check the open site and its zone.',
    },
    confirm: 'Continue anyway',
  },
  check: {
    title: 'Check on a known point',
    action: 'Check',
    knownPoint: 'Known point',
    hint: 'Set the pole on the chosen point. The measurement is kept as a record.',
    start: 'Start check',
    nameSuffix: '-check',
    done: 'Done',
    result: 'Check on {{name}}',
    resultMessage: 'Measured minus known',
  },
  difference: { within: 'Within tolerance', over: 'Over tolerance', limit: 'limit {{limit}} mm' },
  undatedLog: 'The log has no date (RMC or ZDA). It is assumed to be from the period of {{name}}.',
  errors: {
    noGga: 'The log has no GGA sentence with a valid checksum.',
    noAcceptedEpoch:
      'A point needs Fix with H 0.050 m or less and corrections up to 30 s old. The log’s best status is {{fix}} (H {{sigma}}, correction age {{age}} s).',
    tooFewEpochs:
      'The log has too few Fix epochs at one position with H 0.050 m or less: {{actual}} of {{expected}}',
  },
};
