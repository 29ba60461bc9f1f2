import { editProblem } from '@svs/edit';

import type { RenderJob, RenderResult } from './render-job';
import { RenderRefusal } from './render-refusal';

/** Renders an edit to three renditions and a cover. */
export async function renderEdit(job: RenderJob): Promise<RenderResult> {
  const problem = editProblem(job.edit);
  if (problem) throw new RenderRefusal(problem);
  throw new Error('The renderer is not built yet.');
}
