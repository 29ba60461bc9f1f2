#!/bin/sh
# Remakes assets/fonts from the sources that its README lists. Needs fonttools with brotli.
# Usage: subset-fonts.sh NOTO_FOLDER NODE_MODULES_FOLDER
set -eu
noto=$1
google=$2/@expo-google-fonts
out=$(dirname "$0")/../assets/fonts

# Plain TrueType, since Skia on Android cannot read WOFF2. Hinting is no use to scaled video.
subset() {
  "${PYTHON:-python3}" -m fontTools.subset "$2" --unicodes="$3" --output-file="$out/$1.ttf" \
    --layout-features='*' --no-hinting --notdef-outline --name-IDs='*'
}

latin=20-17F,2010-2027,20AC,20B9,2122
joiners=20,A0,200B-200F,25CC
indic=$joiners,951-952,964-965,1CD0-1CFF
devanagari=$indic,900-97F,A8E0-A8FF
arabic=$joiners,600-6FF,750-77F,8A0-8FF,FD3E-FD3F,FDF2-FDFD

subset poppins "$google/poppins/600SemiBold/Poppins_600SemiBold.ttf" $latin
subset anton "$google/anton/400Regular/Anton_400Regular.ttf" $latin
subset dm-serif "$google/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf" $latin
subset pacifico "$google/pacifico/400Regular/Pacifico_400Regular.ttf" $latin
subset courier-prime "$google/courier-prime/700Bold/CourierPrime_700Bold.ttf" $latin
subset baloo "$google/baloo-2/700Bold/Baloo2_700Bold.ttf" $latin
subset baloo-devanagari "$google/baloo-2/700Bold/Baloo2_700Bold.ttf" $devanagari
subset kalam "$google/kalam/700Bold/Kalam_700Bold.ttf" $latin
subset kalam-devanagari "$google/kalam/700Bold/Kalam_700Bold.ttf" $devanagari

for script in Devanagari:900-97F,A8E0-A8FF Bengali:980-9FF Gurmukhi:A00-A7F Gujarati:A80-AFF \
  Tamil:B80-BFF Telugu:C00-C7F Kannada:C80-CFF Malayalam:D00-D7F; do
  name=${script%:*}
  lower=$(echo "$name" | tr A-Z a-z)
  subset "sans-$lower" "$noto/NotoSans$name-Bold.ttf" "$indic,${script#*:}"
  subset "serif-$lower" "$noto/NotoSerif$name-Bold.ttf" "$indic,${script#*:}"
done
subset sans-odia "$google/noto-sans-oriya/700Bold/NotoSansOriya_700Bold.ttf" $indic,B00-B7F
subset sans-sinhala "$noto/NotoSansSinhala-Bold.ttf" $indic,D80-DFF
subset sans-ol-chiki "$noto/NotoSansOlChiki-Bold.ttf" $joiners,1C50-1C7F
subset sans-thai "$noto/NotoSansThai-Bold.ttf" $joiners,E00-E7F
subset sans-hebrew "$noto/NotoSansHebrew-Bold.ttf" $joiners,590-5FF
subset sans-arabic "$noto/NotoSansArabic-Bold.ttf" $arabic
subset nastaliq "$noto/NotoNastaliqUrdu-Bold.ttf" $arabic
subset sans "$noto/NotoSans-Bold.ttf" 20-52F,1D00-1DBF,1E00-1EFF,2000-218F,FFFD
subset symbols "$noto/NotoSansSymbols2-Regular.ttf" 20,2190-27BF,2B00-2BFF
subset signs "$noto/NotoSansSymbols-Bold.ttf" 20,2190-27BF
subset math "$noto/NotoSansMath-Regular.ttf" 20,2100-214F,2190-22FF,1D400-1D7FF

# COLR version 0 is the one colour format that Skia draws on iOS, Android and the web alike.
# Skia drops the selector U+FE0F before it looks for a sequence, so the sequences drop it too.
"${PYTHON:-python3}" - "$2/twemoji-colr-font/twemoji.woff2" "$out/emoji.ttf" <<'PYTHON'
import sys
from fontTools.ttLib import TTFont

font = TTFont(sys.argv[1])
for sequences in font["GSUB"].table.LookupList.Lookup[0].SubTable[0].ligatures.values():
    for sequence in sequences:
        sequence.Component = [part for part in sequence.Component if part != "ufe0f"]
    sequences.sort(key=lambda sequence: -len(sequence.Component))
font.flavor = None
font.save(sys.argv[2])
PYTHON
