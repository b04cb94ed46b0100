const CHAINED_METHODS = [
  'play',
  'pause',
  'setSpeed',
  'setCurrentTime',
  'release',
];

/** A 90-second sound that fails to load when its URI contains `corrupt`. */
const Sound = jest.fn(function (uri, _basePath, onLoad) {
  for (const name of CHAINED_METHODS) {
    this[name] = jest.fn().mockReturnThis();
  }
  this.getDuration = () => 90;
  this.getCurrentTime = callback => callback(12);
  void Promise.resolve().then(() =>
    onLoad(uri.includes('corrupt') ? {code: -1} : null),
  );
});

export default Object.assign(Sound, {setCategory: jest.fn()});
