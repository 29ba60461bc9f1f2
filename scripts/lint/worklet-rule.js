import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/** Reanimated's Babel plugin turns the functions given to these into worklets. */
const TAKES_WORKLETS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|runOnUI(Sync|Async)?|scheduleOnUI|with(Timing|Spring|Decay|Repeat))$/;
const GESTURE_CALLBACK = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const RUNS_ON_ANY_THREAD = /^(react-native-(reanimated|worklets)|@shopify\/react-native-skia)$/;
const HANDS_BACK_TO_JS = /^(scheduleOnRN|runOnJS)$/;
/** Methods of shared values, synchronizables and Skia's native objects. */
const NATIVE_METHOD = /^(get|set|modify|getDirty|[gs]etBlocking|dispose|(make|draw)[A-Z]\w*)$/;
const PLAIN_DATA = [Array.prototype, String.prototype, Number.prototype];

const isFunction = (node) => /Function(Declaration|Expression)$/.test(node?.type ?? '');
const hasDirective = (statements) => statements?.some((line) => line.directive === 'worklet');
const methodOf = (call) => call?.callee?.property?.name;

/** A callback of `Gesture.Pan().onStart(…)`, unless that chain says `.runOnJS(true)`. */
function isGestureCallback(call) {
  if (!GESTURE_CALLBACK.test(methodOf(call) ?? '')) return false;
  let link = call;
  while (link.parent.object === link && link.parent.parent.callee === link.parent) {
    link = link.parent.parent;
  }
  for (; link.type === 'CallExpression' && link.callee.object; link = link.callee.object) {
    if (methodOf(link) === 'runOnJS' && link.arguments[0]?.value === true) return false;
  }
  return link.name === 'Gesture';
}

function isWorklet(node) {
  if (Array.isArray(node.body.body) && hasDirective(node.body.body)) return true;
  const call = node.parent;
  if (call.type !== 'CallExpression' || !call.arguments.includes(node)) return false;
  return TAKES_WORKLETS.test(call.callee.name ?? '') || isGestureCallback(call);
}

/** The function that a variable is declared as, looking through `useCallback`. */
function functionOf({ node, type }) {
  if (type === 'FunctionName') return node;
  if (type !== 'Variable' || node.id.type !== 'Identifier') return null;
  const value = node.init?.callee?.name === 'useCallback' ? node.init.arguments[0] : node.init;
  return isFunction(value) ? value : null;
}

const opensWithDirective = (statements) => statements?.[0]?.expression?.text === 'worklet';

/** Whether one of the app's own files exports `name` as a worklet. */
function exportsWorklet(importer, source, name) {
  const appSource = importer.slice(0, importer.lastIndexOf(`${path.sep}src${path.sep}`) + 4);
  const stem = source.startsWith('@/')
    ? path.join(appSource, source.slice(2))
    : path.resolve(path.dirname(importer), source);
  const file = [`${stem}.ts`, `${stem}.tsx`].find((candidate) => existsSync(candidate));
  if (!file) return false;
  const { statements } = ts.createSourceFile(
    file,
    readFileSync(file, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  const declared = statements
    .flatMap((statement) => statement.declarationList?.declarations ?? [statement])
    .find((declaration) => declaration.name?.text === name);
  const body = (declared?.initializer ?? declared)?.body;
  return opensWithDirective(statements) || opensWithDirective(body?.statements);
}

/** `a.b.c()` gives `c` for the identifier `a`; `a()` gives an empty string; no call gives null. */
function calledThrough(identifier) {
  let node = identifier;
  while (node.parent.object === node || node.parent.type === 'TSNonNullExpression') {
    node = node.parent;
  }
  return node.parent.callee === node ? (node.property?.name ?? '') : null;
}

/**
 * Jest and the web run worklets on the JS thread, so a worklet that calls ordinary code passes
 * every test and then crashes on a phone.
 */
export const workletRule = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      ordinaryCode:
        "A worklet cannot run '{{name}}'. Capture a value prepared on the JS thread, call it through scheduleOnRN, or mark it 'worklet'.",
    },
  },

  create(context) {
    const reported = new Set();
    const wholeFile = hasDirective(context.sourceCode.ast.body);

    function runsOrdinaryCode({ identifier, resolved }) {
      const definition = resolved?.defs[0];
      if (!definition) return false;
      const method = calledThrough(identifier);
      const source = definition.type === 'ImportBinding' ? definition.parent.source.value : null;
      if (source && RUNS_ON_ANY_THREAD.test(source)) return false;
      if (method) return !NATIVE_METHOD.test(method) && !PLAIN_DATA.some((type) => method in type);

      const call = identifier.parent;
      if (call.arguments && HANDS_BACK_TO_JS.test(call.callee.name ?? '')) return false;
      const declared = functionOf(definition);
      if (declared) return !wholeFile && !isWorklet(declared);
      if (method === null) return false;
      return !source || !exportsWorklet(context.filename, source, definition.node.imported?.name);
    }

    function isDeclaredInAWorklet({ resolved }) {
      const declaration = resolved?.defs[0]?.name;
      const around = declaration ? context.sourceCode.getAncestors(declaration) : [];
      return around.some((node) => isFunction(node) && node.id !== declaration && isWorklet(node));
    }

    return {
      ':function'(node) {
        if (!isWorklet(node)) return;
        for (const reference of context.sourceCode.getScope(node).through) {
          const { identifier } = reference;
          if (reported.has(identifier) || isDeclaredInAWorklet(reference)) continue;
          if (reference.isValueReference === false || !runsOrdinaryCode(reference)) continue;
          reported.add(identifier);
          context.report({ node: identifier, messageId: 'ordinaryCode', data: identifier });
        }
      },
    };
  },
};
