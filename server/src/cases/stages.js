import { CASE_RESULTS } from '@marsa/domain/caseResults';
import { listNextStages, stageChangeSchema } from '@marsa/domain/cases';
import { releaseCaseAppointment } from '../appointments/bookings.js';
import { listCaseDocuments } from '../documents/queries.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError } from '../http/errors.js';
import { changeCase, requireOpenCase } from './detail.js';
import { notifyOtherParty } from './notifications.js';
import {
  findCaseEventByRequest,
  insertCaseEvent,
  updateCase,
} from './queries.js';
import { CASE_HANDLERS } from './types/index.js';

const EMAILED_STAGES = ['awaiting_documents', 'completed', 'rejected'];

async function completeCase(context, resultInput) {
  const { client, serviceCase, currentDate } = context;
  const { schema, fileKind } = CASE_RESULTS[serviceCase.type];
  const result = requireValidInput(schema, resultInput, { currentDate });
  const documents = await listCaseDocuments(client, serviceCase.id);
  if (
    fileKind &&
    !documents.some(({ isOutput, kind }) => isOutput && kind === fileKind)
  ) {
    throw createRuleError(
      'result_file_required',
      `Completion requires an output file of kind "${fileKind}"`,
    );
  }
  const additions = await CASE_HANDLERS[serviceCase.type].onComplete(
    context,
    result,
  );
  await updateCase(client, serviceCase.id, {
    result: { ...result, ...additions },
  });
}

/** Moves a case to `input.stage`. Stage "completed" takes `input.result`. A repeated `id` changes nothing. */
export function changeStage(dependencies, target, { id = null, ...input }) {
  return changeCase(dependencies, target, async context => {
    const { client, serviceCase, user, currentTime } = context;
    const { stage, note } = requireValidInput(stageChangeSchema, input);
    if (await findCaseEventByRequest(client, serviceCase.id, id)) {
      return;
    }
    if (!listNextStages(serviceCase.stage, user.role).includes(stage)) {
      throw createRuleError(
        'illegal_stage_change',
        `Role "${user.role}" cannot move a case from "${serviceCase.stage}" to "${stage}"`,
      );
    }
    if (stage === 'completed') {
      await completeCase(context, input.result ?? {});
    }
    if (stage === 'rejected' || stage === 'cancelled') {
      await CASE_HANDLERS[serviceCase.type].onAbort?.(context);
      await releaseCaseAppointment(client, serviceCase.id, currentTime);
    }
    await updateCase(client, serviceCase.id, { stage });
    await insertCaseEvent(client, {
      caseId: serviceCase.id,
      stage,
      note,
      requestId: id,
      authorId: user.id,
      createdAt: currentTime,
    });
    await notifyOtherParty(context, `case_${stage}`, {
      shouldEmail: EMAILED_STAGES.includes(stage),
    });
  });
}

export function setVisaStep(dependencies, target, { step, isDone }) {
  return changeCase(dependencies, target, async context => {
    const { client, serviceCase } = context;
    requireOpenCase(serviceCase);
    if (serviceCase.type !== 'visa') {
      throw createRuleError(
        'case_has_no_steps',
        `Case type is "${serviceCase.type}"; steps require "visa"`,
      );
    }
    const otherSteps = serviceCase.completedSteps.filter(name => name !== step);
    await updateCase(client, serviceCase.id, {
      completedSteps: isDone ? [...otherSteps, step] : otherSteps,
    });
    if (isDone && !serviceCase.completedSteps.includes(step)) {
      await notifyOtherParty(context, 'visa_step_completed');
    }
  });
}
