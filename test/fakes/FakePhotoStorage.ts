export class FakePhotoStorage {}
