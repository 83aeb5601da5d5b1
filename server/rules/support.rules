match /bugReports/{bugReportId} {
  allow read: if isModerator();
}
