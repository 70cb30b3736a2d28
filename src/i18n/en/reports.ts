export const reports = {
  title: 'Reports',
  types: {
    expiring: {
      title: 'Expiring terms',
      description: 'What expires in the period',
    },
    write_off: {
      title: 'Write-offs',
      description: 'What was removed, and by whom',
    },
    employee: {
      title: 'Staff activity',
      description: 'Totals and actions per person',
    },
  },
  period: 'Period',
  presets: {
    today: 'Today',
    next7Days: 'Next 7 days',
    next30Days: 'Next 30 days',
    last7Days: 'Last 7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
  },
  export: 'Export to Excel',
  preparing: 'Preparing the report',
  waiting: 'Waiting for the server',
  received: '{{kilobytes, number}} KB downloaded',
  ready: 'The report is ready. Share it again.',
};
