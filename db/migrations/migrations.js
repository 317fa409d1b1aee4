// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_tables.sql';
import m0001 from './0001_day_total_triggers.sql';
import m0002 from './0002_repeat_schedule.sql';
import m0003 from './0003_sync_tables.sql';
import m0004 from './0004_category_index.sql';
import m0005 from './0005_drafts.sql';
import m0006 from './0006_tips.sql';
import m0007 from './0007_month_category_totals.sql';
import m0008 from './0008_pending_indexes.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008
    }
  }
  