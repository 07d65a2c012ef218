import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useServices } from '../../store/hooks';
import { AirlinePageScreen } from '../airlinePage/AirlinePageScreen';
import { AttachmentScreen } from '../attachments/AttachmentScreen';
import { AttachmentsScreen } from '../attachments/AttachmentsScreen';
import { EditAttachmentScreen } from '../attachments/EditAttachmentScreen';
import { BackupScreen } from '../backup/BackupScreen';
import { ChooseClaimsScreen } from '../backup/ChooseClaimsScreen';
import { BagResultScreen, EditedBagResultScreen } from '../bag/BagResultScreen';
import { BagScreen } from '../bag/BagScreen';
import { CheckScreen } from '../check/CheckScreen';
import { ClaimScreen } from '../claim/ClaimScreen';
import { FactsScreen } from '../claim/FactsScreen';
import { CostScreen } from '../costs/CostScreen';
import { CostsScreen } from '../costs/CostsScreen';
import { ChargesScreen } from '../court/ChargesScreen';
import { CourtCaseScreen } from '../court/CourtCaseScreen';
import { CourtPapersScreen } from '../court/CourtPapersScreen';
import { CourtScreen } from '../court/CourtScreen';
import { CourtsScreen } from '../court/CourtsScreen';
import { CourtStepScreen } from '../court/CourtStepScreen';
import { EnforceScreen } from '../court/EnforceScreen';
import { AccountScreen } from '../details/AccountScreen';
import { DetailsScreen } from '../details/DetailsScreen';
import { EditDetailsScreen } from '../details/EditDetailsScreen';
import { ForumScreen } from '../forum/ForumScreen';
import { FurtherLossScreen } from '../furtherLoss/FurtherLossScreen';
import { GuideScreen } from '../guide/GuideScreen';
import { HomeScreen } from '../home/HomeScreen';
import { LetterScreen } from '../letters/LetterScreen';
import { LettersScreen } from '../letters/LettersScreen';
import { OwnWordsScreen } from '../letters/OwnWordsScreen';
import { SentLetterScreen } from '../letters/SentLetterScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { RefusalScreen } from '../reply/RefusalScreen';
import { RepliesScreen } from '../reply/RepliesScreen';
import { ReplyScreen } from '../reply/ReplyScreen';
import { EditedResultScreen } from '../result/EditedResultScreen';
import { ResultScreen } from '../result/ResultScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useColors, useIsDark } from '../theme/colors';
import { StepScreen } from '../timeline/StepScreen';
import { openFromAnotherApp } from './openFromAnotherApp';
import { openFromReminder } from './openFromReminder';
import type { Routes } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { withClaim } from './withClaim';
import { withExactPreloads } from './withExactPreloads';

const Stack = createNativeStackNavigator<Routes>();

const Claim = withClaim<'Claim'>(ClaimScreen);
const Facts = withClaim<'Facts'>(FactsScreen);
const EditedResult = withClaim<'EditedResult'>(EditedResultScreen);
const EditDetails = withClaim<'EditDetails'>(EditDetailsScreen);
const Letters = withClaim<'Letters'>(LettersScreen);
const Letter = withClaim<'Letter'>(LetterScreen);
const OwnWords = withClaim<'OwnWords'>(OwnWordsScreen);
const Account = withClaim<'Account'>(AccountScreen);
const SentLetter = withClaim<'SentLetter'>(SentLetterScreen);
const Step = withClaim<'Step'>(StepScreen);
const Replies = withClaim<'Replies'>(RepliesScreen);
const Reply = withClaim<'Reply'>(ReplyScreen);
const Refusal = withClaim<'Refusal'>(RefusalScreen);
const Costs = withClaim<'Costs'>(CostsScreen);
const Cost = withClaim<'Cost'>(CostScreen);
const Attachments = withClaim<'Attachments'>(AttachmentsScreen);
const Attachment = withClaim<'Attachment'>(AttachmentScreen);
const EditAttachment = withClaim<'EditAttachment'>(EditAttachmentScreen);
const EditedBagResult = withClaim<'EditedBagResult'>(EditedBagResultScreen);
const Bag = withClaim<'Bag'>(BagScreen);
const Forum = withClaim<'Forum'>(ForumScreen);
const Courts = withClaim<'Courts'>(CourtsScreen);
const Court = withClaim<'Court'>(CourtScreen);
const Charges = withClaim<'Charges'>(ChargesScreen);
const CourtPapers = withClaim<'CourtPapers'>(CourtPapersScreen);
const CourtCase = withClaim<'CourtCase'>(CourtCaseScreen);
const CourtStep = withClaim<'CourtStep'>(CourtStepScreen);
const Enforce = withClaim<'Enforce'>(EnforceScreen);
const AirlinePage = withClaim<'AirlinePage'>(AirlinePageScreen);

export function Navigation() {
  const { openIn, reminders } = useServices();
  const { background } = useColors();
  const dark = useIsDark();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return reminders.onOpen(claimId => openFromReminder(navigation, claimId));
  }, [isReady, navigation, reminders]);

  useEffect(() => {
    if (!isReady) return;
    return openIn.onOpen(opened => openFromAnotherApp(navigation, opened));
  }, [isReady, navigation, openIn]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        UNSTABLE_router={withExactPreloads}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Check" component={CheckScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="BagResult" component={BagResultScreen} />
        <Stack.Screen name="FurtherLoss" component={FurtherLossScreen} />
        <Stack.Screen name="Details" component={DetailsScreen} />
        <Stack.Screen name="Claim" component={Claim} />
        <Stack.Screen name="Facts" component={Facts} />
        <Stack.Screen name="EditedResult" component={EditedResult} />
        <Stack.Screen name="EditDetails" component={EditDetails} />
        <Stack.Screen name="Letters" component={Letters} />
        <Stack.Screen name="Letter" component={Letter} />
        <Stack.Screen name="OwnWords" component={OwnWords} />
        <Stack.Screen name="Account" component={Account} />
        <Stack.Screen name="SentLetter" component={SentLetter} />
        <Stack.Screen name="Step" component={Step} />
        <Stack.Screen name="Replies" component={Replies} />
        <Stack.Screen name="Reply" component={Reply} />
        <Stack.Screen name="Refusal" component={Refusal} />
        <Stack.Screen name="Costs" component={Costs} />
        <Stack.Screen name="Cost" component={Cost} />
        <Stack.Screen name="Attachments" component={Attachments} />
        <Stack.Screen name="Attachment" component={Attachment} />
        <Stack.Screen name="EditAttachment" component={EditAttachment} />
        <Stack.Screen name="EditedBagResult" component={EditedBagResult} />
        <Stack.Screen name="Bag" component={Bag} />
        <Stack.Screen name="Forum" component={Forum} />
        <Stack.Screen name="Courts" component={Courts} />
        <Stack.Screen name="Court" component={Court} />
        <Stack.Screen name="Charges" component={Charges} />
        <Stack.Screen name="CourtPapers" component={CourtPapers} />
        <Stack.Screen name="CourtCase" component={CourtCase} />
        <Stack.Screen name="CourtStep" component={CourtStep} />
        <Stack.Screen name="Enforce" component={Enforce} />
        <Stack.Screen name="AirlinePage" component={AirlinePage} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="ChooseClaims" component={ChooseClaimsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
