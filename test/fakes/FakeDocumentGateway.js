export class FakeDocumentGateway {}
