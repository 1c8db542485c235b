// Runs the app's own client and prompts against a real provider.
import { MAKERS } from '../../src/config/aiServices';
import type { Line } from '../../src/services/ai/exchange';
import { generate } from '../../src/services/ai/generate';
import { listModels } from '../../src/services/ai/models';
import { AI_PROVIDERS } from '../../src/types/ai';
import { aiFailureOf, remedyFor } from '../../src/utils/ai/failure';
import { toAiInput } from '../../src/utils/ai/input';
import { toAiOutput } from '../../src/utils/ai/output';
import { readSetupForm } from '../../src/utils/ai/setupForm';
import { plainTextOf } from '../../src/utils/runs';
import { CASES, type PromptCase } from './cases';
import { fetchHttp } from '../fetchHttp';

function readCredentials(env: NodeJS.ProcessEnv) {
  const { AI_KEY: key = '', AI_ADDRESS: address, AI_MODEL: model } = env;
  const named = address ? 'compatible' : env.AI_PROVIDER?.trim().toLowerCase();
  const provider = AI_PROVIDERS.find(each => each === named);
  const { setup, problems } = readSetupForm({ key, provider, address });
  if (problems.key) throw new Error('Set AI_KEY to your API key.');
  if (problems.address)
    throw new Error(
      'Set AI_ADDRESS to an address like https://example.com/v1.',
    );
  if (!setup?.key || (named && !provider))
    throw new Error(
      `Set AI_ADDRESS, or set AI_PROVIDER to one of ${Object.keys(MAKERS).join(', ')}.`,
    );
  return { ...setup, key: setup.key, model: model?.trim() || setup.model };
}

async function check(line: Line, { task, runs, expected }: PromptCase) {
  const source = { text: plainTextOf(runs), runs };
  const input = toAiInput(source, task.action);
  try {
    const output = toAiOutput(
      source,
      input,
      await generate(line, task, input.text),
      true,
    );
    const answer = plainTextOf(output.runs);
    const faults = expected
      .filter(pattern => !pattern.test(answer))
      .map(pattern => `does not match ${pattern}`);
    return {
      answer,
      faults: output.isDamaged ? [...faults, 'damaged markers'] : faults,
    };
  } catch (error) {
    const failure = aiFailureOf(error);
    // Every other case would fail the same way.
    if (remedyFor(failure) === 'settings') throw error;
    return { answer: '', faults: [failure.reason] };
  }
}

async function main() {
  const credentials = readCredentials(process.env);
  const line = { http: fetchHttp, credentials };
  credentials.model ||= (await listModels(line))[0];
  console.log(
    `${CASES.length} requests to ${credentials.model} at ${credentials.baseUrl}\n`,
  );

  let failed = 0;
  for (const each of CASES) {
    const { answer, faults } = await check(line, each);
    if (faults.length > 0) failed++;
    console.log(
      `${each.name}, ${each.task.action}, ${each.task.lang}: ${faults.join('; ') || 'ok'}\n${answer}\n`,
    );
  }
  console.log(`${CASES.length - failed} of ${CASES.length} answers look right`);
  process.exitCode = failed ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(`Stopped: ${error.message}`);
  process.exit(1);
});
