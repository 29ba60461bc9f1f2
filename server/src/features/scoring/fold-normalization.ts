import * as tf from '@tensorflow/tfjs';

type Layer = tf.layers.Layer;

/** A convolution that gives what `convolution`, which has no bias, and then `normalization` would. */
function merge(convolution: Layer, normalization: Layer): Layer {
  const [kernel] = convolution.getWeights() as [tf.Tensor];
  const [gamma, beta, mean, variance] = normalization.getWeights() as [
    tf.Tensor,
    tf.Tensor,
    tf.Tensor,
    tf.Tensor,
  ];
  const scale = gamma.div(variance.add(normalization.getConfig().epsilon as number).sqrt());
  const isDepthwise = convolution.getClassName() === 'DepthwiseConv2D';
  const weights = [
    kernel.mul(isDepthwise ? scale.expandDims(1) : scale),
    beta.sub(mean.mul(scale)),
  ];
  const config = { ...convolution.getConfig(), useBias: true, weights } as never;
  return isDepthwise ? tf.layers.depthwiseConv2d(config) : tf.layers.conv2d(config);
}

/**
 * The same network with each batch normalization multiplied into the convolution before it. As
 * layers of their own they take longer in WebAssembly than the convolutions do.
 */
export function foldNormalization(model: tf.LayersModel): tf.LayersModel {
  const rebuilt = new Map(model.inputs.map((input) => [input, input]));
  const inputsOf = (layer: Layer) => [layer.getInputAt(0)].flat();
  const rebuild = (tensor: tf.SymbolicTensor): tf.SymbolicTensor => {
    const known = rebuilt.get(tensor);
    if (known) return known;
    const layer = tensor.sourceLayer;
    const convolution =
      layer.getClassName() === 'BatchNormalization' ? inputsOf(layer)[0]?.sourceLayer : undefined;
    const step = convolution ? merge(convolution, layer) : layer;
    const output = step.apply(inputsOf(convolution ?? layer).map(rebuild)) as tf.SymbolicTensor;
    rebuilt.set(tensor, output);
    return output;
  };
  return tf.model({ inputs: model.inputs, outputs: model.outputs.map(rebuild) });
}
