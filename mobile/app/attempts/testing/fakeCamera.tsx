import { Component } from 'react';

import { View } from 'react-native';

import { File, Paths } from 'expo-file-system';

import { testId } from '@/testing/memoryDevice';

/** Stands in for expo-camera and expo-image-manipulator. */
export const camera = {
  status: 'granted',
  isFailing: false,
  /** The size of each JPEG written. */
  written: [],
  /** Native images that were not released. */
  heldImages: 0,
};

const permission = async () => ({
  status: camera.status,
  granted: camera.status === 'granted',
});
export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
};

function holdImage({ width, height }) {
  camera.heldImages += 1;
  return {
    width,
    height,
    release: () => void (camera.heldImages -= 1),
    async saveAsync({ format }) {
      camera.written.push(`${width}x${height} ${format}`);
      const file = new File(Paths.cache, `${testId()}.jpg`);
      file.write('a door');
      return { uri: file.uri };
    },
  };
}

export class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync({ pictureRef }) {
    if (camera.isFailing || !pictureRef) throw new Error('No picture');
    return holdImage({ width: 3024, height: 4032 });
  }

  render() {
    return <View testID={this.props.enableTorch ? 'lit' : 'unlit'} />;
  }
}

export const SaveFormat = { JPEG: 'jpeg' };

const contextFor = (size) => ({
  resize: contextFor,
  renderAsync: async () => holdImage(size),
  release() {},
});
export const ImageManipulator = { manipulate: contextFor };
