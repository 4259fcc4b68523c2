// Every name that the bundle takes from these packages. The build says when one is missing, and who needs it.
module.exports = {
  '@gorhom/bottom-sheet': 'default BottomSheetFlatList',
  'gifted-charts-core': `
    BarDefaults LineDefaults RANGE_ENTER RANGE_EXIT SEGMENT_END SEGMENT_START STOP adjustToOffset chartTypes
    getHorizSectionVals getPieChartMainProps getPropsForAnimated2DWithGradient getRegionPathObjects
    getSegmentedPathObjects getTopAndLeftForStripAndLabel getXForLineInBar getYForLineInBar pieColors
    pointsWithPaddedRepititions ruleTypes svgPath useAnimatedThreeDBar useBarAndLineChartsWrapper useBarChart
    useLineChart usePieChart useRenderBars useRenderStackBars yAxisSides`,
  'react-i18next': 'useTranslation',
  'react-native-gesture-handler': `
    Gesture GestureDetector GestureHandlerRootView State TextInput TouchableHighlight TouchableOpacity
    TouchableWithoutFeedback`,
  'react-native-reanimated': `
    default Easing Extrapolation ReduceMotion cancelAnimation interpolate makeMutable runOnJS runOnUI scrollTo
    setGestureState useAnimatedProps useAnimatedReaction useAnimatedRef useAnimatedScrollHandler useAnimatedStyle
    useDerivedValue useEvent useReducedMotion useSharedValue withSpring withTiming`,
  'react-native-svg': `
    default Circle ClipPath Defs ForeignObject G Line LinearGradient Mask Path Polygon
    RadialGradient Rect Stop Svg Text Use`,
}
