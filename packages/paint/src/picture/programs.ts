import type { SkRuntimeEffect } from '@shopify/react-native-skia';

import { made, type SkiaApi } from './skia-api';

/** Coordinates are `float` throughout: a phone's `half` cannot count a frame's pixels. */
const SOURCES = {
  cube: `
    uniform shader picture;
    uniform shader cube;
    uniform float side;
    half4 main(float2 point) {
      float3 place = saturate(float3(picture.eval(point).rgb)) * (side - 1);
      float slice = min(floor(place.b), side - 2);
      float2 texel = place.rg + float2(slice * side + 0.5, 0.5);
      half3 near = cube.eval(texel).rgb;
      half3 far = cube.eval(texel + float2(side, 0)).rgb;
      return mix(near, far, half(place.b - slice)).rgb1;
    }`,
  warp: `
    uniform shader picture;
    uniform float2 across, down, origin, size;
    half4 main(float2 point) {
      float2 place = across * point.x + down * point.y + origin;
      return picture.eval(size - abs(size - abs(place))).rgb1;
    }`,
  mosaic: `
    uniform shader picture;
    uniform float2 size;
    uniform float cell, inset, margin;
    half4 main(float2 point) {
      float2 place = floor((point - size / 2) / cell) * cell + size / 2 + inset;
      return picture.eval(clamp(place, float2(margin), size - margin));
    }`,
  channels: `
    uniform shader red;
    uniform shader green;
    uniform shader blue;
    half4 main(float2 point) {
      return half4(red.eval(point).r, green.eval(point).g, blue.eval(point).b, 1);
    }`,
  mix: `
    uniform shader under;
    uniform shader over;
    uniform float cover;
    half4 main(float2 point) {
      return mix(under.eval(point), over.eval(point), half(cover));
    }`,
  maskedMix: `
    uniform shader under;
    uniform shader over;
    uniform shader mask;
    uniform float4 weights;
    uniform float threshold, gain;
    half4 main(float2 point) {
      float cover = saturate(0.5 + (dot(float4(mask.eval(point)), weights) - threshold) * gain);
      return mix(under.eval(point), over.eval(point), half(cover));
    }`,
  screen: `
    uniform shader picture;
    uniform shader light;
    uniform float least, gain;
    half4 main(float2 point) {
      half3 base = picture.eval(point).rgb;
      half3 added = saturate((light.eval(point).rgb - half(least)) * half(gain));
      return (base + added * (1 - base)).rgb1;
    }`,
};

export type ProgramName = keyof typeof SOURCES;

const compiled = new WeakMap<SkiaApi, Partial<Record<ProgramName, SkRuntimeEffect>>>();

/** Compiled when first used, and kept for as long as Skia is. */
export function program(skia: SkiaApi, name: ProgramName): SkRuntimeEffect {
  const programs = compiled.get(skia) ?? {};
  compiled.set(skia, programs);
  return (programs[name] ??= made(skia.RuntimeEffect.Make(SOURCES[name]), `the ${name} shader`));
}
