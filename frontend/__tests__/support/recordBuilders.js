import {randomUUID} from 'node:crypto';

const TIMESTAMP = '2025-01-01T12:00:00.000Z';

/** Returns a function that builds a complete record with a new id. The caller passes parent ids. */
const createBuilder = defaultValues => values => ({
  id: randomUUID(),
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...defaultValues,
  ...values,
});

export const buildCampaign = createBuilder({
  title: 'The Salt Road',
  description: '',
  adventureOrder: [],
});

export const buildAdventure = createBuilder({
  campaignId: null,
  title: 'The Silent Bell',
  kind: 'oneshot',
  summary: '',
  scenes: [],
  aiGenerated: false,
});

export const buildScenario = createBuilder({
  title: 'Border Feud',
  premise: '',
  playerCount: 0,
});

export const buildFaction = createBuilder({
  name: 'River Clan',
  colour: '#58A6D6',
  description: '',
  sortIndex: 0,
  isSecret: false,
  playerText: '',
});

export const buildRole = createBuilder({
  factionId: null,
  additionalFactionIds: [],
  name: 'Edda',
  playerName: '',
  brief: '',
  goals: '',
  secrets: '',
  playerText: '',
  organizerNotes: '',
});

export const buildLibraryItem = createBuilder({
  type: 'npc',
  title: 'Marta',
  body: '',
  tags: [],
  aliases: [],
  aiGenerated: false,
});

export const buildLink = createBuilder({targetType: 'adventure'});

export const buildRelationship = createBuilder({
  targetRoleId: null,
  targetNpcId: null,
  playerText: '',
  organizerNotes: '',
});

export const buildPlot = createBuilder({
  title: 'The Stolen Seal',
  organizerNotes: '',
});

export const buildPlotPart = createBuilder({playerText: ''});

export const buildScheduleEntry = createBuilder({
  startOffsetMinutes: 0,
  title: 'Opening feast',
  organizerNotes: '',
  plotId: null,
});
