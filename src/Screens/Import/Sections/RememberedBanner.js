import Banner from '../../../Controls/Banner';

const RememberedBanner = ({ onReset }) => (
  <Banner
    icon="history"
    title="Column settings remembered"
    message="These columns are set as the last time you imported this header."
    action={{ label: 'Start afresh', onPress: onReset }}
  />
);

export default RememberedBanner;
