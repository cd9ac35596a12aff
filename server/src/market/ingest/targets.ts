import type { LeftOut } from '@cropprice/core/prices/schemas';
import { gradesKept, seriesIdentity } from '@cropprice/core/prices/series';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { priceSeries } from '../tables';
import type { Product, Source } from './staging';

/** A stored series, and the incoming sources that go into it. */
export interface Target extends Product {
  id: number;
  isNew: boolean;
  sources: Source[];
}

function bySeries(sources: Source[]): Map<string, [Source, ...Source[]]> {
  const groups = new Map<string, [Source, ...Source[]]>();
  for (const source of sources) {
    const identity = seriesIdentity(source);
    const group = groups.get(identity);
    if (group) group.push(source);
    else groups.set(identity, [source]);
  }
  return groups;
}

/** Every place of the crops is read, since an incoming one may be spelt another way. */
function storedCandidates(tx: Db, sources: Source[]) {
  const names = sources.map(({ name }) => name);
  const cropTypes = [...new Set(sources.map(({ cropType }) => cropType))];
  const mayMatch = or(eq(priceSeries.market, 'physical'), inArray(priceSeries.name, names));
  return tx
    .select()
    .from(priceSeries)
    .where(and(inArray(priceSeries.cropType, cropTypes), mayMatch));
}

/** Finds or creates each source's series, and leaves out the sources of another grade. */
export async function findTargets(tx: Db, sources: Source[]) {
  const groups = bySeries(sources);
  const stored = await storedCandidates(tx, sources);
  const storedNames = new Set(stored.map(seriesIdentity));
  const missing = [...groups]
    .filter(([identity]) => !storedNames.has(identity))
    .map(([, [{ market, cropType, name }]]) => ({ market, cropType, name }));
  const created = missing.length ? await tx.insert(priceSeries).values(missing).returning() : [];

  const targets: Target[] = [];
  const leftOut: LeftOut[] = [];
  const gradedSeries: number[] = [];
  for (const series of [...stored, ...created]) {
    const { id, market, cropType, name } = series;
    const group = groups.get(seriesIdentity(series)) ?? [];
    const stated = group.map(({ grade }) => grade);
    const kept = gradesKept(cropType, series.grade, stated);
    const grade = series.grade ?? kept.find(Boolean) ?? null;
    if (grade !== series.grade) {
      gradedSeries.push(id);
      await tx.update(priceSeries).set({ grade }).where(eq(priceSeries.id, id));
    }
    for (const other of group.filter((source) => !kept.includes(source.grade))) {
      const holds = `the series holds ${grade ?? 'standard'} ${cropType}`;
      const reason = `${other.grade ?? 'standard'} ${cropType} for ${name}, where ${holds}`;
      leftOut.push({ reason, count: other.count, firstLine: other.firstLine });
    }
    if (kept.length === 0) continue;
    const isNew = !storedNames.has(seriesIdentity(series));
    const keptSources = group.filter((source) => kept.includes(source.grade));
    targets.push({ id, market, cropType, name, grade, isNew, sources: keptSources });
  }
  return { targets, leftOut, gradedSeries };
}
