export const sharingErrors = {
  pdf_unavailable: [409, 'Available after authorization', 'Disponível após a autorização'],
};
