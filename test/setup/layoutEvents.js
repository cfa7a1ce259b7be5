// The test renderer has no layout engine, and a bottom sheet neither opens nor closes until it has
// been measured. These mocks extend the preset's to report a fixed size once mounted.
const mockLayout = { x: 0, y: 0, width: 390, height: 844 };

jest.mock('react-native/Libraries/Components/View/View', () => {
  const PresetView = jest.requireActual('@react-native/jest-preset/jest/mocks/View').default;
  class View extends PresetView {
    componentDidMount() {
      this.props.onLayout?.({ nativeEvent: { layout: mockLayout }, persist() {} });
    }
  }
  return { __esModule: true, default: View };
});

jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const PresetScrollView = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ScrollView',
  ).default;
  class ScrollView extends PresetScrollView {
    componentDidMount() {
      // The sheet attaches its handler in a layout effect, which runs after this method.
      this.forceUpdate(() => this.props.onContentSizeChange?.(mockLayout.width, mockLayout.height));
    }
  }
  return { __esModule: true, default: ScrollView };
});

// A sheet's scroll view warns unless it has a native view tag.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/RendererProxy'),
  findNodeHandle: (instance) => (instance ? 1 : null),
}));
