import buildPdfRequest from '../../src/utilities/print/buildPdfRequest';

it('drops optional fields that belong to another document type', () => {
  const options = {
    documentType: 'badges',
    includeFields: ['secrets', 'faction'],
  };

  const {query} = buildPdfRequest('scenarios', {id: 'feud'}, options);

  expect(query.includeFields).toEqual(['faction']);
});
