import { sql } from 'drizzle-orm';

import { queryRows, type Db } from '../../db/database';

export interface TableShape {
  name: string;
  /** Without the columns that the database computes. */
  columns: { name: string; type: string; sequence: string | null }[];
  references: string[];
}

/** The tables as the database has them now, each after those that it refers to. */
export async function tableShapes(db: Db): Promise<TableShape[]> {
  const tables = await queryRows<TableShape>(
    db,
    sql`select
      class.relname::text as name,
      (select json_agg(json_build_object(
          'name', attname,
          'type', format_type(atttypid, atttypmod),
          'sequence', pg_get_serial_sequence(class.oid::regclass::text, attname)
        ) order by attnum)
        from pg_attribute
        where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      ) as columns,
      (select coalesce(json_agg(parent.relname), '[]')
        from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = class.oid and contype = 'f'
      ) as references
    from pg_class class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
    order by 1`,
  );

  const ordered: TableShape[] = [];
  const seen = new Set<TableShape>();
  function place(table: TableShape): void {
    if (seen.has(table)) return;
    seen.add(table);
    tables.filter(({ name }) => table.references.includes(name)).forEach(place);
    ordered.push(table);
  }
  tables.forEach(place);
  return ordered;
}

/** The statements that drop, and create again, each foreign key and plain index of these tables. */
export function indexesAndForeignKeys(db: Db, tables: TableShape[]) {
  const names = tables.map(({ name }) => name);
  const theirs = sql`select oid from pg_class
    where relnamespace = 'public'::regnamespace and relname in ${names}`;
  return queryRows<{ drop: string; create: string }>(
    db,
    sql`select format('drop index %s', indexrelid::regclass) as drop,
      pg_get_indexdef(indexrelid) as create
    from pg_index where not indisunique and indrelid in (${theirs})
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where contype = 'f' and conrelid in (${theirs})`,
  );
}
