// Integer keys join records inside one database. Text ids identify them on
// every phone: a column's, row's, photo's or change's id is unique in its table.
export default [
  `CREATE TABLE reports (
    report_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    source TEXT NOT NULL,
    source_file_name TEXT,
    delimiter TEXT NOT NULL,
    encoding TEXT NOT NULL,
    directory TEXT NOT NULL UNIQUE,
    -- Changes up to this key may exist on another phone, and are immutable.
    sealed_change_key INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,

  `CREATE TABLE report_tables (
    table_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    -- NULL marks an unfinished import, which the next launch deletes.
    report_key INTEGER REFERENCES reports ON DELETE CASCADE,
    name TEXT NOT NULL,
    position INTEGER NOT NULL,
    export_file_name TEXT NOT NULL,
    source_file_name TEXT,
    delimiter TEXT NOT NULL,
    encoding TEXT NOT NULL
  )`,

  `CREATE TABLE table_columns (
    table_key INTEGER NOT NULL REFERENCES report_tables ON DELETE CASCADE,
    id TEXT NOT NULL,
    slot INTEGER NOT NULL,
    position INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    -- JSON: name, type, required, hierarchyLevel, choices and the settings.
    definition TEXT NOT NULL,
    revision_ids TEXT NOT NULL,
    PRIMARY KEY (table_key, id)
  ) WITHOUT ROWID`,

  `CREATE TABLE table_rows (
    row_key INTEGER PRIMARY KEY,
    table_key INTEGER NOT NULL REFERENCES report_tables ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    is_gone_from_design INTEGER NOT NULL,
    review_status TEXT,
    review_note TEXT,
    -- The path and the counts are derived from the cells.
    path TEXT NOT NULL,
    filled_count INTEGER NOT NULL,
    invalid_count INTEGER NOT NULL,
    out_of_range_count INTEGER NOT NULL,
    rejected_count INTEGER NOT NULL,
    unattached_name_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- JSON: one string for each column slot.
    cells TEXT NOT NULL,
    UNIQUE (table_key, id)
  )`,
  'CREATE INDEX rows_by_position ON table_rows (table_key, position, id)',
  `CREATE INDEX rows_by_path ON table_rows (
    table_key, is_deleted, path, position, id,
    filled_count, invalid_count, out_of_range_count, review_status,
    rejected_count, unattached_name_count
  )`,
  'CREATE VIEW live_rows AS SELECT * FROM table_rows WHERE is_deleted = 0',

  `CREATE TABLE row_search (
    table_key INTEGER NOT NULL REFERENCES report_tables ON DELETE CASCADE,
    position INTEGER NOT NULL,
    row_id TEXT NOT NULL,
    folded_text TEXT NOT NULL,
    PRIMARY KEY (table_key, position, row_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE photos (
    photo_key INTEGER PRIMARY KEY AUTOINCREMENT,
    table_key INTEGER NOT NULL REFERENCES report_tables ON DELETE CASCADE,
    id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    column_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    -- The comparison key of file_name.
    name_key TEXT NOT NULL,
    uri TEXT NOT NULL,
    source TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    width_px INTEGER NOT NULL,
    height_px INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    crc32 INTEGER NOT NULL,
    removed_at TEXT,
    UNIQUE (table_key, id)
  )`,
  'CREATE INDEX photos_by_row ON photos (table_key, row_id)',
  'CREATE INDEX photos_by_name ON photos (table_key, name_key)',

  // One undoable step on this phone.
  `CREATE TABLE actions (
    action_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    report_key INTEGER NOT NULL REFERENCES reports ON DELETE CASCADE,
    kind TEXT NOT NULL,
    visit_id TEXT,
    -- JSON: the columns that an update added, which its undo removes.
    added_column_ids TEXT,
    is_undone INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX actions_by_report ON actions (report_key)',

  `CREATE TABLE changes (
    change_key INTEGER PRIMARY KEY AUTOINCREMENT,
    table_key INTEGER NOT NULL REFERENCES report_tables ON DELETE CASCADE,
    id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    field TEXT NOT NULL,
    old_value TEXT NOT NULL,
    new_value TEXT NOT NULL,
    kind TEXT NOT NULL,
    crew TEXT NOT NULL,
    created_at TEXT NOT NULL,
    -- Whether the change was made on another phone and arrived by a merge.
    is_merged INTEGER NOT NULL DEFAULT 0,
    action_id TEXT,
    UNIQUE (table_key, row_id, id)
  )`,
  'CREATE INDEX changes_by_action ON changes (action_id)',
  'CREATE INDEX changes_by_time ON changes (created_at)',
  `CREATE INDEX existence_changes ON changes (table_key, row_id)
    WHERE field = '@exists'`,

  // The merges that can still be undone.
  `CREATE TABLE merges (
    merge_key INTEGER PRIMARY KEY AUTOINCREMENT,
    report_key INTEGER NOT NULL REFERENCES reports ON DELETE CASCADE,
    action_id TEXT NOT NULL UNIQUE,
    -- JSON: the hand-over's name and crew, and each table's earlier columns.
    details TEXT NOT NULL
  )`,

  `CREATE TABLE merged_rows (
    merged_row_key INTEGER PRIMARY KEY AUTOINCREMENT,
    table_key INTEGER NOT NULL REFERENCES report_tables ON DELETE CASCADE,
    row_id TEXT NOT NULL,
    action_id TEXT NOT NULL,
    -- JSON: the replaced values and the added photos, or null for a new row.
    previous TEXT NOT NULL,
    UNIQUE (table_key, row_id, action_id)
  )`,
  'CREATE INDEX merged_rows_by_action ON merged_rows (action_id)',

  `CREATE TABLE hand_over_checkpoints (
    checkpoint_key INTEGER PRIMARY KEY,
    report_key INTEGER NOT NULL REFERENCES reports ON DELETE CASCADE,
    -- JSON: see Core/HandOver/Parts.
    details TEXT NOT NULL
  )`,

  `CREATE TABLE hand_over_receipts (
    report_key INTEGER NOT NULL REFERENCES reports ON DELETE CASCADE,
    hand_over_id TEXT NOT NULL,
    merge_key INTEGER REFERENCES merges ON DELETE CASCADE,
    PRIMARY KEY (report_key, hand_over_id)
  ) WITHOUT ROWID`,

  // The preview tables are emptied at launch.
  `CREATE TABLE preview_items (
    preview_id TEXT NOT NULL,
    list TEXT NOT NULL,
    last_index INTEGER NOT NULL,
    table_id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    field TEXT NOT NULL,
    choice TEXT CHECK (choice IN ('local', 'incoming')),
    details TEXT NOT NULL,
    PRIMARY KEY (preview_id, list, last_index)
  )`,
  `CREATE INDEX preview_conflicts
    ON preview_items (preview_id, table_id, row_id, field, choice)
    WHERE list = 'conflict'`,

  `CREATE TABLE preview_rows (
    position INTEGER PRIMARY KEY,
    preview_id TEXT NOT NULL,
    table_id TEXT NOT NULL,
    side TEXT NOT NULL,
    match_key TEXT NOT NULL,
    row_id TEXT,
    is_identity INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    fields TEXT
  )`,
  `CREATE INDEX preview_rows_by_key
    ON preview_rows (preview_id, table_id, match_key, side)`,
  `CREATE INDEX preview_rows_by_row
    ON preview_rows (preview_id, table_id, row_id, side)`,

  `CREATE TABLE preview_matches (
    preview_id TEXT NOT NULL,
    table_id TEXT NOT NULL,
    incoming_id TEXT NOT NULL,
    local_id TEXT NOT NULL,
    PRIMARY KEY (preview_id, table_id, incoming_id),
    UNIQUE (preview_id, table_id, local_id)
  ) WITHOUT ROWID`,

  `CREATE TABLE export_records (
    export_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    report_key INTEGER NOT NULL REFERENCES reports ON DELETE CASCADE,
    kind TEXT NOT NULL,
    path TEXT NOT NULL,
    -- The name that the report's next export defaults to, if this one sets it.
    default_name TEXT,
    size_bytes INTEGER NOT NULL,
    created_at TEXT NOT NULL
  )`,

  `CREATE TABLE remembered_headers (
    recency INTEGER PRIMARY KEY,
    header_key TEXT NOT NULL UNIQUE,
    -- JSON: the column settings that this CSV header was last imported with.
    settings TEXT NOT NULL
  )`,

  `CREATE TABLE staged_payloads (
    payload_key INTEGER PRIMARY KEY,
    payload TEXT NOT NULL
  )`,

  `CREATE TABLE file_moves (
    move_key INTEGER PRIMARY KEY,
    source TEXT NOT NULL,
    destination TEXT NOT NULL
  )`,
];
